import { formatNumber } from '@matside/domain/numbers';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import { joinDetails } from '../../src/utils/format';
import { describeImport } from '../../src/utils/healthFormat';
import { formatKcal, formatProtein } from '../../src/utils/nutritionFormat';
import AppText from '../AppText';
import ListRow from '../ListRow';
import PendingPill from '../PendingPill';
import Pill from '../Pill';
import Row from '../Row';
import FoodHints from './FoodHints';

const MealRow = ({ meal, onPress }) => {
    const sourceLabel = describeImport(meal);
    return (
        <ListRow
            title={meal.name}
            titleAccessory={<PendingPill recordId={meal.id} />}
            hasChevron={false}
            onPress={onPress && (() => onPress(meal))}
            trailing={
                <AppText variant="bodyStrong" aria-label={formatKcal(meal.kcal)}>
                    {formatNumber(meal.kcal)}
                </AppText>
            }
        >
            <Row isWrapping style={styles.details}>
                <AppText variant="small" color="onSurfaceMuted" style={styles.portion}>
                    {joinDetails(meal.portion, formatProtein(meal.proteinG))}
                </AppText>
                <FoodHints food={meal} />
                {sourceLabel && <Pill label={sourceLabel} icon="sync-outline" />}
            </Row>
        </ListRow>
    );
};

const styles = StyleSheet.create({
    details: { minHeight: 22, rowGap: spacing.xs },
    portion: { flexShrink: 1 },
});

export default memo(MealRow);
