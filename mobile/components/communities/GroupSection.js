import ListCard from '../ListCard';
import SectionHeader from '../SectionHeader';
import GroupRow from './GroupRow';

const GroupSection = ({ title, communities }) =>
    communities.length > 0 && (
        <>
            <SectionHeader title={title} />
            <ListCard>
                {communities.map(community => (
                    <GroupRow key={community.id} community={community} />
                ))}
            </ListCard>
        </>
    );

export default GroupSection;
