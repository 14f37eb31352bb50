import { validateBlock } from '@matside/domain/library';
import { formatQuantity } from '@matside/domain/units';
import { hasErrors } from '@matside/domain/validation';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectExerciseById } from '../../src/store/training/selectors';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import { parseBlockDraft } from '../../src/utils/builderDrafts';
import { joinDetails } from '../../src/utils/format';
import { formatBlockTarget } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import Pill from '../Pill';
import Row from '../Row';
import Touchable from '../Touchable';
import BlockFields, { FORMAT_LABELS } from './BlockFields';

// Below this width, in points at the user's font scale, the pill would squeeze the name.
const MIN_WIDTH_FOR_PILL = 350;

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

const formatSummary = (block, units, namesWarmUp) =>
    joinDetails(
        namesWarmUp && block.isWarmUp && 'Warm-up',
        formatBlockTarget(block),
        block.weightKg && formatQuantity(block.weightKg, 'mass', units),
    );

const getPillProps = ({ format, isWarmUp, circuitId }) => {
    if (isWarmUp) {
        return { label: 'Warm-up', tone: 'warning' };
    }
    return circuitId
        ? { label: circuitId, icon: 'repeat', tone: 'accent' }
        : { label: FORMAT_LABELS[format] };
};

/** A block of the workout editor. `handle` is its drag handle, and `actions` are from useBlockActions. */
const BlockCard = ({ block, index, isLast, isOpen, isLinkedToNext, handle, actions }) => {
    const styles = useThemedStyles(createStyles);
    const units = useSelector(selectUnits);
    const name = useSelector(state => selectExerciseById(state, block.exerciseId)?.name) ?? 'Exercise';
    const parsedBlock = parseBlockDraft(block, units);
    const errors = validateBlock(parsedBlock, units);
    const isInvalid = hasErrors(errors);
    const { width, fontScale } = useWindowDimensions();
    const hasPill = !isOpen && width / fontScale >= MIN_WIDTH_FOR_PILL;

    return (
        <View style={[styles.card, isOpen && styles.openCard, isInvalid && styles.invalidCard]}>
            <Row gap={0}>
                <Touchable
                    aria-expanded={isOpen}
                    accessibilityActions={[index > 0 && MOVE_UP_ACTION, !isLast && MOVE_DOWN_ACTION].filter(
                        Boolean,
                    )}
                    onAccessibilityAction={({ nativeEvent }) =>
                        actions.move(index, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
                    }
                    onPress={() => actions.toggleOpen(block.key)}
                    style={styles.summary}
                >
                    <ExerciseThumbnail exerciseId={block.exerciseId} />
                    <View style={styles.text}>
                        <AppText variant="bodyStrong" numberOfLines={2}>
                            {name}
                        </AppText>
                        <AppText variant="small" color={isInvalid ? 'danger' : 'onSurfaceMuted'}>
                            {isInvalid ? 'Check this block' : formatSummary(parsedBlock, units, !hasPill)}
                        </AppText>
                    </View>
                    {hasPill && <Pill {...getPillProps(block)} />}
                </Touchable>
                {isOpen && (
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={`Options for ${name}`}
                        color="onSurfaceVariant"
                        onPress={() => actions.openMenu({ index, name })}
                    />
                )}
                {handle}
            </Row>
            {isOpen && (
                <BlockFields
                    block={block}
                    errors={errors}
                    units={units}
                    isLinkedToNext={isLinkedToNext}
                    onChange={actions.change}
                    onToggleCircuit={isLast ? undefined : () => actions.toggleCircuit(index)}
                />
            )}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: {
            padding: 1,
            borderWidth: 1,
            borderRadius: radii.card,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        openCard: { padding: 0, borderWidth: 2, borderColor: colors.primary },
        invalidCard: { borderColor: colors.danger },
        summary: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.md,
            paddingVertical: spacing.md,
            paddingLeft: spacing.md,
        },
        text: { flex: 1, gap: 1 },
    });

export default BlockCard;
