import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { sizes, useAppTheme } from '../src/theme';

/** A decorative Ionicon; the control around it carries the label. */
const AppIcon = ({ name, size = sizes.icon, color = 'onSurface', style }) => {
    const { colors } = useAppTheme();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
};

export default AppIcon;
