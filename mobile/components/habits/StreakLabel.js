import { spacing } from '../../src/theme';
import { formatCount } from '../../src/utils/format';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';

/** The flame is filled once today is met. `isLarge` shows the number only. */
const StreakLabel = ({ dayCount, isMetToday, isLarge }) => {
    const color = isMetToday ? 'streak' : 'onSurfaceMuted';
    return (
        <Row accessible role="img" aria-label={`${dayCount}-day streak`} gap={spacing.xxs}>
            <AppIcon name={isMetToday ? 'flame' : 'flame-outline'} size={isLarge ? 20 : 15} color={color} />
            <AppText variant={isLarge ? 'title' : 'smallStrong'} color={color} maxFontSizeMultiplier={1.3}>
                {isLarge ? dayCount : formatCount(dayCount, 'day')}
            </AppText>
        </Row>
    );
};

export default StreakLabel;
