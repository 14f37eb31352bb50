import { isTargetMet } from '@matside/domain/logs';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { groupSets, summarizeSets } from '../../src/utils/logFormat';
import { formatSet } from '../../src/utils/trainingFormat';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Card from '../Card';
import Divider from '../Divider';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListRow from '../ListRow';
import Row from '../Row';

const SetLine = ({ set, number, units }) => {
    const hasTarget = Boolean(set.target?.reps || set.target?.seconds);
    const isMet = hasTarget && isTargetMet(set);
    const isUncounted = !hasTarget && !set.reps && !set.seconds;
    return (
        <Row accessible gap={spacing.md}>
            <AppText variant="smallStrong" color="onSurfaceMuted" style={styles.number}>
                {number}
            </AppText>
            <AppText variant="bodyStrong" style={styles.result}>
                {isUncounted ? 'Done' : formatSet(set, units)}
            </AppText>
            {hasTarget && (
                <Row gap={6} style={styles.target}>
                    <AppText
                        variant="small"
                        color={isMet ? 'onSurfaceMuted' : 'warning'}
                        style={styles.target}
                    >
                        {`${isMet ? 'Target' : 'Under'} ${formatSet(set.target, units)}`}
                    </AppText>
                    <AppIcon
                        name={isMet ? 'checkmark' : 'arrow-down'}
                        size={16}
                        color={isMet ? 'success' : 'warning'}
                    />
                </Row>
            )}
        </Row>
    );
};

/** The sets of a log against their targets, in one card per exercise. */
const LogSetList = ({ log, units }) =>
    groupSets(log.sets).map(({ key, exerciseId, exerciseName, sets }) => (
        <Card key={key} isFlush>
            <ListRow
                title={exerciseName}
                subtitle={summarizeSets(sets, units)}
                leading={<ExerciseThumbnail exerciseId={exerciseId} />}
            />
            <Divider />
            <View style={styles.sets}>
                {sets.map((set, index) => (
                    <SetLine key={index} set={set} number={index + 1} units={units} />
                ))}
            </View>
        </Card>
    ));

const styles = StyleSheet.create({
    sets: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    number: { minWidth: 18 },
    result: { flexGrow: 1, flexShrink: 1 },
    target: { flexShrink: 1 },
});

export default LogSetList;
