import { useNavigation } from '@react-navigation/native';
import ActionFooter from '../ActionFooter';
import Button from '../Button';
import { CONTENT_KINDS } from './contentKinds';

/** What a coach does with a built-in plan or workout. The editor of the copy replaces the overview. */
const OverviewFooter = ({ kind, recordId }) => {
    const navigation = useNavigation();
    const isAssignable = kind === 'plans';
    return (
        <ActionFooter>
            <Button
                label={isAssignable ? 'Duplicate' : 'Duplicate and edit'}
                icon="copy-outline"
                variant={isAssignable ? 'secondary' : 'primary'}
                isFlexible
                onPress={() => navigation.replace(CONTENT_KINDS[kind].editorRoute, { copyOfId: recordId })}
            />
            {isAssignable && (
                <Button
                    label="Assign"
                    icon="person-add-outline"
                    isFlexible
                    onPress={() => navigation.navigate('AssignPlan', { planId: recordId })}
                />
            )}
        </ActionFooter>
    );
};

export default OverviewFooter;
