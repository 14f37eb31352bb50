import { useNavigation } from '@react-navigation/native';
import ActionFooter from '../ActionFooter';
import Button from '../Button';

/** A coach edits their own exercise, and adapts any other through a copy. */
const ExerciseCoachActions = ({ exerciseId, isOwner }) => {
    const navigation = useNavigation();
    return (
        <ActionFooter>
            <Button
                isFlexible
                label={isOwner ? 'Duplicate' : 'Duplicate and edit'}
                icon="copy-outline"
                variant={isOwner ? 'secondary' : 'primary'}
                onPress={() => navigation.navigate('ExerciseEditor', { copyOfId: exerciseId })}
            />
            {isOwner && (
                <Button
                    isFlexible
                    label="Edit"
                    icon="create-outline"
                    onPress={() => navigation.navigate('ExerciseEditor', { exerciseId })}
                />
            )}
        </ActionFooter>
    );
};

export default ExerciseCoachActions;
