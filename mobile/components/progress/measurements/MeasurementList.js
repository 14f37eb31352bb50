import { useMemo, useState } from 'react';
import { formatDay } from '../../../src/utils/format';
import { describeImport } from '../../../src/utils/healthFormat';
import { splitMeasurement } from '../../../src/utils/progressFormat';
import Button from '../../Button';
import ListCard from '../../ListCard';
import ListRow from '../../ListRow';
import PendingPill from '../../PendingPill';
import ValueText from '../ValueText';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 30;

const getEntryOrderKey = ({ date, source, createdAt }) => `${date} ${source} ${createdAt}`;

/** The entries of `type`, latest first, both manual and imported. Without `onSelect`, it is read-only. */
const MeasurementList = ({ type, measurements, authorName, units, today, onSelect }) => {
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const entries = useMemo(
        () =>
            measurements
                .filter(measurement => measurement.type === type)
                .sort((first, second) => (getEntryOrderKey(first) < getEntryOrderKey(second) ? 1 : -1)),
        [measurements, type],
    );
    if (entries.length === 0) {
        return null;
    }
    return (
        <ListCard>
            {entries.slice(0, rowCount).map(entry => (
                <ListRow
                    key={entry.id}
                    title={formatDay(entry.date, today)}
                    titleAccessory={<PendingPill recordId={entry.id} />}
                    subtitle={describeImport(entry) ?? `Entered by ${authorName}`}
                    trailing={<ValueText variant="heading" {...splitMeasurement(entry, units)} />}
                    hasChevron={false}
                    onPress={onSelect && (() => onSelect(entry))}
                />
            ))}
            {entries.length > rowCount && (
                <Button
                    label="Show earlier entries"
                    variant="text"
                    isCompact
                    onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
                />
            )}
        </ListCard>
    );
};

export default MeasurementList;
