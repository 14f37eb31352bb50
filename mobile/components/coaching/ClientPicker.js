import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useClientsQuery } from '../../src/store/coaching/clientQueries';
import { filterClientsByName } from '../../src/utils/clientFormat';
import Button from '../Button';
import CheckMark from '../CheckMark';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import QueryContent from '../QueryContent';
import SearchField from '../SearchField';
import SectionHeader from '../SectionHeader';
import UserAvatar from '../UserAvatar';
import NoClientsState from './NoClientsState';

// The picker sits inside a scrolling form, where a list cannot be virtualized.
const ROW_BATCH_SIZE = 40;

const describePlans = client => client.openPlans.map(plan => plan.title).join(', ') || 'No plan';

// Memoized, so that a keystroke in the surrounding form renders no row.
const ClientOption = memo(({ client, isSelected, onChange }) => (
    <ListRow
        role="checkbox"
        aria-label={client.displayName}
        aria-checked={isSelected}
        title={client.displayName}
        subtitle={describePlans(client)}
        leading={<UserAvatar name={client.displayName} />}
        trailing={<CheckMark isChecked={isSelected} color="primary" />}
        hasChevron={false}
        onPress={() => onChange([client.id], !isSelected)}
    />
));

const ClientOptions = ({ clients, selectedIds, onChange }) => {
    const [initialIds] = useState(selectedIds);
    const [searchText, setSearchText] = useState('');
    const [rowLimit, setRowLimit] = useState(ROW_BATCH_SIZE);

    const isPreselected = client => initialIds.includes(client.id);
    const matches = filterClientsByName(clients, searchText).sort(
        (first, second) => isPreselected(second) - isPreselected(first),
    );
    const matchIds = matches.map(client => client.id);
    const isAllSelected = matchIds.every(id => selectedIds.includes(id));

    const propsRef = useRef();
    useLayoutEffect(() => {
        propsRef.current = { selectedIds, onChange };
    });
    const setSelected = useCallback((ids, isSelected) => {
        const otherIds = propsRef.current.selectedIds.filter(id => !ids.includes(id));
        propsRef.current.onChange(isSelected ? [...otherIds, ...ids] : otherIds);
    }, []);

    const selectAllAction = {
        label: isAllSelected ? 'Select none' : 'Select all',
        onPress: () => setSelected(matchIds, !isAllSelected),
    };

    return (
        <>
            <SectionHeader
                title="Clients"
                detail={selectedIds.length > 0 && `${selectedIds.length} selected`}
                action={matches.length > 0 && selectAllAction}
            />
            <SearchField placeholder="Search clients" value={searchText} onChange={setSearchText} />
            <ListCard>
                {matches.slice(0, rowLimit).map(client => (
                    <ClientOption
                        key={client.id}
                        client={client}
                        isSelected={selectedIds.includes(client.id)}
                        onChange={setSelected}
                    />
                ))}
                {matches.length === 0 && (
                    <ListRow title="No client by that name" titleColor="onSurfaceMuted" />
                )}
            </ListCard>
            {matches.length > rowLimit && (
                <Button
                    label={`Show more (${matches.length - rowLimit})`}
                    variant="text"
                    isCompact
                    onPress={() => setRowLimit(rowLimit + ROW_BATCH_SIZE)}
                />
            )}
        </>
    );
};

/** Selects any number of the coach's clients. "Select all" applies to those that match the search. */
const ClientPicker = ({ selectedIds, onChange }) => (
    <QueryContent query={useClientsQuery()}>
        {clients =>
            clients.length > 0 ? (
                <ClientOptions clients={clients} selectedIds={selectedIds} onChange={onChange} />
            ) : (
                <NoClientsState />
            )
        }
    </QueryContent>
);

export default ClientPicker;
