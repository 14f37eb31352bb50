import { useSelector } from 'react-redux';
import { selectPlans } from '../../src/store/training/selectors';
import { formatPlanSummary } from '../../src/utils/trainingFormat';
import PreviewButton from '../builder/PreviewButton';
import CheckMark from '../CheckMark';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Pill from '../Pill';
import SectionHeader from '../SectionHeader';
import SnapshotContent from '../SnapshotContent';

const isAssignable = plan => !plan.isArchived && !plan.customizedForUserId;

const comparePlans = (first, second) =>
    first.isBuiltIn - second.isBuiltIn || first.title.localeCompare(second.title);

/** Lists the coach's own plans, then the built-in ones. Once one is chosen, shows that one alone. */
const PlanPicker = ({ value, onChange }) => {
    const plans = useSelector(selectPlans);
    const shownPlans = plans
        .filter(plan => (value ? plan.id === value : isAssignable(plan)))
        .sort(comparePlans);
    return (
        <>
            <SectionHeader
                title="Plan"
                action={value && { label: 'Change', onPress: () => onChange(null) }}
            />
            <SnapshotContent>
                <ListCard role="radiogroup" aria-label="Plan">
                    {shownPlans.map(plan => (
                        <ListRow
                            key={plan.id}
                            role="radio"
                            aria-checked={plan.id === value}
                            title={plan.title}
                            titleAccessory={plan.isBuiltIn && <Pill label="Built-in" />}
                            subtitle={formatPlanSummary(plan)}
                            leading={<CheckMark isChecked={plan.id === value} color="primary" />}
                            action={<PreviewButton kind="plans" record={plan} />}
                            onPress={() => onChange(plan.id)}
                        />
                    ))}
                </ListCard>
            </SnapshotContent>
        </>
    );
};

export default PlanPicker;
