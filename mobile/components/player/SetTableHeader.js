import { getUnitLabel } from '@matside/domain/units';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Row from '../Row';
import { COLUMN_GAP, columnStyles } from './SetFields';
import { SET_INPUT_WIDTH } from './SetInput';

/** The column titles above rows of SetFields. Each input has its own label, so screen readers skip these. */
const SetTableHeader = ({ detailTitle, amountField, units }) => {
    const columns = [
        { title: 'Set', style: columnStyles.number },
        { title: detailTitle, style: columnStyles.detail },
        { title: getUnitLabel('mass', units), style: styles.input },
        { title: amountField === 'seconds' ? 'Secs' : 'Reps', style: styles.input },
        { title: '', style: columnStyles.action },
    ];
    return (
        <Row aria-hidden gap={COLUMN_GAP} style={styles.header}>
            {columns.map(({ title, style }, index) => (
                <AppText
                    key={index}
                    variant="overline"
                    color="onSurfaceMuted"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={style}
                >
                    {title}
                </AppText>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    header: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
    input: { width: SET_INPUT_WIDTH, textAlign: 'center' },
});

export default memo(SetTableHeader);
