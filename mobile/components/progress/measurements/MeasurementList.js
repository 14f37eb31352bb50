import { useMemo, useState } from 'react';
import Button from '../../Button';
import ListCard from '../../ListCard';
import MeasurementRow from './MeasurementRow';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 30;

const getEntryOrderKey = ({ date, source, createdAt }) => `${date} ${source} ${createdAt}`;

/** The entries of `type`, latest first, both manual and imported. Without `onSelect`, it is read-only. */
const MeasurementList = ({ type, measurements, ...rowProps }) => {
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
                <MeasurementRow key={entry.id} entry={entry} {...rowProps} />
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
