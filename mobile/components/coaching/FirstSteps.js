import { useNavigation } from '@react-navigation/native';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const STEPS = [
    {
        title: 'Get a plan ready',
        subtitle: 'Adapt a built-in plan, or build your own',
        icon: 'calendar-outline',
        tone: 'primary',
        routeName: 'Builder',
    },
    {
        title: 'Film an exercise',
        subtitle: 'Clients see your video as they train',
        icon: 'videocam-outline',
        tone: 'accent',
        routeName: 'ExerciseEditor',
    },
    {
        title: 'Start a group',
        subtitle: 'A place for clients to cheer each other on',
        icon: 'people-outline',
        tone: 'success',
        routeName: 'GroupForm',
    },
];

/** What a coach can prepare before the first client connects. */
const FirstSteps = () => {
    const navigation = useNavigation();
    return (
        <>
            <SectionHeader title="While you wait" />
            <ListCard>
                {STEPS.map(({ title, subtitle, icon, tone, routeName }) => (
                    <ListRow
                        key={title}
                        title={title}
                        subtitle={subtitle}
                        leading={<IconTile icon={icon} tone={tone} />}
                        onPress={() => navigation.navigate(routeName, {})}
                    />
                ))}
            </ListCard>
        </>
    );
};

export default FirstSteps;
