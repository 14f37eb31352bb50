import { listFoodPortions, scaleFood } from '@matside/domain/foodPortions';
import { useSelector } from 'react-redux';
import useDebouncedValue from '../../src/hooks/useDebouncedValue';
import { selectIsOnline } from '../../src/store/environment';
import { useSearchFoodsQuery } from '../../src/store/nutrition/endpoints';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import ListCard from '../ListCard';
import Notice from '../Notice';
import Skeleton from '../Skeleton';
import FoodRow from './FoodRow';
import FoodSection from './FoodSection';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MILLISECONDS = 200;

const Results = ({ query, onSelect }) => {
    const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MILLISECONDS);
    // `data` stays while the next query loads, so the list does not flicker as the user types.
    const { data: foods, error, isFetching, refetch } = useSearchFoodsQuery(debouncedQuery);
    if (error && !isFetching) {
        return <ErrorState message={error.message} onRetry={refetch} />;
    }
    if (!foods || (foods.length === 0 && isFetching)) {
        return <Skeleton />;
    }
    if (foods.length === 0) {
        return (
            <EmptyState
                icon="search-outline"
                title="No foods found"
                message="Try a simpler word, or enter it as a new food."
            />
        );
    }
    return (
        <>
            <ListCard>
                {foods.map(food => (
                    <FoodRow
                        key={food.id}
                        food={scaleFood(food, listFoodPortions(food)[0])}
                        onPress={() => onSelect(food)}
                    />
                ))}
            </ListCard>
            <AppText variant="micro" color="onSurfaceMuted" align="center">
                Nutrient data from the US Department of Agriculture
            </AppText>
        </>
    );
};

const FoodSearchResults = ({ query, onSelect }) => {
    const isOnline = useSelector(selectIsOnline);
    if (query.length < MIN_QUERY_LENGTH) {
        return null;
    }
    return (
        <FoodSection title="All foods">
            {isOnline ? (
                <Results query={query} onSelect={onSelect} />
            ) : (
                <Notice
                    tone="warning"
                    icon="cloud-offline-outline"
                    message="Searching all foods needs a connection. Your recent foods and new foods work offline."
                />
            )}
        </FoodSection>
    );
};

export default FoodSearchResults;
