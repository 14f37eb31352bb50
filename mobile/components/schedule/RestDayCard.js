import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';

const RestDayCard = ({ subtitle = 'Nothing planned' }) => (
    <ListCard>
        <ListRow title="Rest day" subtitle={subtitle} leading={<IconTile icon="moon-outline" />} />
    </ListCard>
);

export default RestDayCard;
