import { groupSets } from '../../src/utils/logFormat';
import { createSetRow } from '../../src/utils/logForm';
import { getAmountField, parseSetTexts } from '../../src/utils/setInput';
import { formatSet } from '../../src/utils/trainingFormat';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import IconButton from '../IconButton';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListRow from '../ListRow';
import SetFields from '../player/SetFields';
import SetTableHeader from '../player/SetTableHeader';

const formatTarget = ({ target }, units) => (target?.reps || target?.seconds ? formatSet(target, units) : '');

/** Edits the rows of createSetRow, in one card per exercise. Removing an exercise's last set removes it. */
const LogSetsField = ({ value: rows, units, onChange }) => {
    const changeTexts = (row, texts) =>
        onChange(rows.map(other => (other === row ? { ...row, texts } : other)));

    const repeatRow = row => {
        const newRow = { ...createSetRow(row, units), texts: row.texts };
        onChange(rows.flatMap(other => (other === row ? [row, newRow] : other)));
    };

    return groupSets(rows).map(({ key, exerciseId, exerciseName, sets }) => (
        <Card key={key} isFlush>
            <ListRow title={exerciseName} leading={<ExerciseThumbnail exerciseId={exerciseId} />} />
            <Divider />
            <SetTableHeader
                detailTitle={formatTarget(sets[0], units) && 'Target'}
                amountField={getAmountField(sets[0])}
                units={units}
            />
            {sets.map((row, index) => (
                <SetFields
                    key={row.rowId}
                    label={`${exerciseName} set ${index + 1}`}
                    number={index + 1}
                    detail={formatTarget(row, units)}
                    amountField={getAmountField(row)}
                    texts={row.texts}
                    errors={parseSetTexts(row.texts, row, units).errors}
                    onChange={texts => changeTexts(row, texts)}
                    action={
                        <IconButton
                            icon="remove-circle-outline"
                            label={`Remove ${exerciseName} set ${index + 1}`}
                            color="onSurfaceMuted"
                            onPress={() => onChange(rows.filter(other => other !== row))}
                        />
                    }
                />
            ))}
            <Button
                label="Add a set"
                aria-label={`Add a set of ${exerciseName}`}
                icon="add"
                variant="text"
                isCompact
                onPress={() => repeatRow(sets.at(-1))}
            />
        </Card>
    ));
};

export default LogSetsField;
