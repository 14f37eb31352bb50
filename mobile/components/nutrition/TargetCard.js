import { useState } from 'react';
import { joinDetails } from '../../src/utils/format';
import { formatKcal, formatProtein } from '../../src/utils/nutritionFormat';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import PendingPill from '../PendingPill';
import TargetSheet from './TargetSheet';

/** Shows the daily targets, and edits them in a sheet. `onSave(target)` returns a promise. */
const TargetCard = ({ target, onSave }) => {
    const [isEditing, setIsEditing] = useState(false);
    const summary = joinDetails(
        target.kcal && formatKcal(target.kcal),
        target.proteinG && formatProtein(target.proteinG),
    );
    return (
        <>
            <ListCard>
                <ListRow
                    title={summary ? 'Daily targets' : 'Set daily targets'}
                    subtitle={summary || 'See what’s left of calories and protein'}
                    leading={<IconTile icon="flag-outline" />}
                    trailing={<PendingPill recordId="nutritionTarget" />}
                    onPress={() => setIsEditing(true)}
                />
            </ListCard>
            {isEditing && <TargetSheet target={target} onSave={onSave} onClose={() => setIsEditing(false)} />}
        </>
    );
};

export default TargetCard;
