import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useIdleSelector from '../../../src/hooks/useIdleSelector';
import useRecordRange from '../../../src/hooks/useRecordRange';
import { selectUnits } from '../../../src/store/account/selectors';
import { selectToday } from '../../../src/store/environment';
import { showMeasurementType } from '../../../src/store/progress/actions';
import { measurements as measurementCollection } from '../../../src/store/progress/collections';
import {
    selectGoals,
    selectMeasurements,
    selectShownMeasurementType,
} from '../../../src/store/progress/selectors';
import { MEASUREMENT_NAMES, MEASUREMENT_OPTIONS } from '../../../src/utils/progressFormat';
import ChipSelector from '../../ChipSelector';
import EmptyState from '../../EmptyState';
import HistoryNotice from '../HistoryNotice';
import TabBody from '../TabBody';
import ImportedEntryMenu from './ImportedEntryMenu';
import MeasurementList from './MeasurementList';
import { DEFAULT_RANGE, getRangeStart } from './ranges';
import TrendCard from './TrendCard';

const WRITE_TYPES = ['createMeasurement', 'updateMeasurement', 'deleteMeasurement'];

const OwnTrendCard = props => {
    const measurements = useIdleSelector(selectMeasurements);
    const goals = useIdleSelector(selectGoals);
    return <TrendCard measurements={measurements} goals={goals} {...props} />;
};

const OwnMeasurementList = props => (
    <MeasurementList measurements={useSelector(selectMeasurements)} authorName="you" {...props} />
);

const MeasurementsTab = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const type = useSelector(selectShownMeasurementType);
    const hasEntries = useSelector(state => selectMeasurements(state).some(entry => entry.type === type));
    const units = useSelector(selectUnits);
    const today = useSelector(selectToday);
    const [range, setRange] = useState(DEFAULT_RANGE);
    const [importedEntry, setImportedEntry] = useState(null);
    const history = useRecordRange(measurementCollection, { from: getRangeStart(range, today) });
    const sharedProps = { type, units, today };

    const openEntry = useCallback(
        entry =>
            entry.source === 'manual'
                ? navigation.navigate('MeasurementForm', { measurementId: entry.id })
                : setImportedEntry(entry),
        [navigation],
    );

    return (
        <TabBody
            failedWriteTypes={WRITE_TYPES}
            onRefresh={history.reload}
            action={{
                label: 'Add measurement',
                icon: 'add',
                onPress: () => navigation.navigate('MeasurementForm', { type }),
            }}
        >
            <ChipSelector
                label="Measurement type"
                options={MEASUREMENT_OPTIONS}
                value={type}
                onChange={value => dispatch(showMeasurementType(value))}
            />
            <HistoryNotice history={history} />
            {hasEntries ? (
                <OwnTrendCard
                    {...sharedProps}
                    range={range}
                    isLoading={history.status === 'loading'}
                    onRangeChange={setRange}
                />
            ) : (
                <EmptyState
                    icon="analytics-outline"
                    title={`No ${MEASUREMENT_NAMES[type].toLowerCase()} entries yet`}
                    message="Add your first one today. Once a week is enough to see a trend."
                />
            )}
            <OwnMeasurementList key={type} {...sharedProps} onSelect={openEntry} />
            {importedEntry && (
                <ImportedEntryMenu measurement={importedEntry} onClose={() => setImportedEntry(null)} />
            )}
        </TabBody>
    );
};

export default MeasurementsTab;
