import { memo } from 'react';
import { formatDay } from '../../../src/utils/format';
import { describeImport } from '../../../src/utils/healthFormat';
import { splitMeasurement } from '../../../src/utils/progressFormat';
import ListRow from '../../ListRow';
import PendingPill from '../../PendingPill';
import ValueText from '../ValueText';

const MeasurementRow = ({ entry, authorName, units, today, onSelect }) => (
    <ListRow
        title={formatDay(entry.date, today)}
        titleAccessory={<PendingPill recordId={entry.id} />}
        subtitle={describeImport(entry) ?? `Entered by ${authorName}`}
        trailing={<ValueText variant="heading" {...splitMeasurement(entry, units)} />}
        hasChevron={false}
        onPress={onSelect && (() => onSelect(entry))}
    />
);

export default memo(MeasurementRow);
