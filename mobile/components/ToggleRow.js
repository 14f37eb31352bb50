import { Switch } from 'react-native';
import { useAppTheme } from '../src/theme';
import ListRow from './ListRow';

const ToggleRow = ({ title, value, onChange, ...rowProps }) => {
    const { colors } = useAppTheme();
    return (
        <ListRow
            title={title}
            action={
                <Switch
                    aria-label={title}
                    value={value}
                    onValueChange={onChange}
                    thumbColor={colors.onHero}
                    activeThumbColor={colors.onHero}
                    trackColor={{ false: colors.borderStrong, true: colors.heroStart }}
                />
            }
            {...rowProps}
        />
    );
};

export default ToggleRow;
