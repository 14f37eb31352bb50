import AppText from '../AppText';
import CheckMark from '../CheckMark';
import CircularProgress from '../CircularProgress';

/** A check mark, or a ring with the count for a counted habit that is under way. */
const HabitMark = ({ count, target, size = 28 }) =>
    count > 0 && count < target ? (
        <CircularProgress fraction={count / target} tone="success" size={size} strokeWidth={3.5}>
            <AppText variant="microStrong" maxFontSizeMultiplier={1}>
                {count}
            </AppText>
        </CircularProgress>
    ) : (
        <CheckMark isChecked={count >= target} size={size} />
    );

export default HabitMark;
