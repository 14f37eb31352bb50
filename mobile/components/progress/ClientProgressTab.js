import { useState } from 'react';
import { useSelector } from 'react-redux';
import useClientToday from '../../src/hooks/useClientToday';
import { selectUnits } from '../../src/store/account/selectors';
import {
    useClientBadgesQuery,
    useClientGoalsQuery,
    useClientMeasurementsQuery,
} from '../../src/store/progress/clientQueries';
import { MEASUREMENT_OPTIONS } from '../../src/utils/progressFormat';
import EarnedBadges from '../badges/EarnedBadges';
import ChipSelector from '../ChipSelector';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import SectionHeader from '../SectionHeader';
import GoalList from './goals/GoalList';
import MeasurementList from './measurements/MeasurementList';
import { DEFAULT_RANGE, getRangeStart } from './measurements/ranges';
import TrendCard from './measurements/TrendCard';

const ClientMeasurements = ({ client, goals, units, today }) => {
    const [type, setType] = useState('weight');
    const [range, setRange] = useState(DEFAULT_RANGE);
    const query = useClientMeasurementsQuery({ userId: client.id, type, from: getRangeStart(range, today) });
    const sharedProps = { type, units, today };
    return (
        <>
            <SectionHeader title="Measurements" />
            <ChipSelector
                label="Measurement type"
                options={MEASUREMENT_OPTIONS}
                value={type}
                onChange={setType}
            />
            <QueryContent query={query}>
                {measurements => (
                    <>
                        <TrendCard
                            {...sharedProps}
                            measurements={measurements}
                            goals={goals}
                            range={range}
                            onRangeChange={setRange}
                        />
                        <MeasurementList
                            key={type}
                            {...sharedProps}
                            measurements={measurements}
                            authorName={client.displayName}
                        />
                    </>
                )}
            </QueryContent>
        </>
    );
};

/** The goals, measurements and badges of `client`, in the coach's units. */
const ClientProgressTab = ({ client }) => {
    const units = useSelector(selectUnits);
    const today = useClientToday(client);
    const goalQuery = useClientGoalsQuery(client.id);
    const badgeQuery = useClientBadgesQuery(client.id);
    return (
        <QueryContent query={goalQuery}>
            {goals => (
                <>
                    <SectionHeader title="Goals" />
                    {goals.length > 0 ? (
                        <GoalList goals={goals} units={units} today={today} />
                    ) : (
                        <EmptyState
                            icon="flag-outline"
                            title="No goals yet"
                            message={`${client.displayName} can set one in the Progress tab.`}
                        />
                    )}
                    <ClientMeasurements client={client} goals={goals} units={units} today={today} />
                    <QueryContent query={badgeQuery}>
                        {badges =>
                            badges.length > 0 ? (
                                <EarnedBadges title="Badges" badges={badges} units={units} today={today} />
                            ) : (
                                <SectionHeader title="Badges" aside="No badges yet" />
                            )
                        }
                    </QueryContent>
                </>
            )}
        </QueryContent>
    );
};

export default ClientProgressTab;
