import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { leavePlan } from '../store/training/scheduleActions';
import useConfirmation from './useConfirmation';

const getQuestion = ({ status, planTitle }) =>
    status === 'assigned'
        ? {
              title: `Decline ${planTitle}?`,
              message: 'It leaves your list. Your coach can assign it again.',
              confirmLabel: 'Decline plan',
          }
        : {
              title: `Leave ${planTitle}?`,
              message: 'Its remaining workouts leave your schedule. Everything you logged stays.',
              confirmLabel: 'Leave plan',
          };

/** Returns a function that asks, then closes the screen and leaves or declines the plan of `enrollment`. */
const useLeavePlan = enrollment => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();

    return async () => {
        if (await askConfirmation({ ...getQuestion(enrollment), isDestructive: true })) {
            navigation.goBack();
            dispatch(leavePlan(enrollment));
        }
    };
};

export default useLeavePlan;
