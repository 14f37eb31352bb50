import { useDispatch, useSelector } from 'react-redux';
import { changeProfile } from '../../src/store/account/actions';
import { selectUser } from '../../src/store/account/selectors';
import { selectDeviceValue, setDeviceValue } from '../../src/store/deviceValues';
import UnitsField from '../auth/UnitsField';
import Card from '../Card';
import DateTimeField from '../DateTimeField';
import FieldFrame from '../FieldFrame';
import SectionHeader from '../SectionHeader';
import SegmentedControl from '../SegmentedControl';

const THEME_OPTIONS = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

const PreferencesSection = () => {
    const dispatch = useDispatch();
    const user = useSelector(selectUser);
    const themeName = useSelector(state => selectDeviceValue(state, 'themeName') ?? 'system');
    return (
        <>
            <SectionHeader title="Preferences" />
            <Card>
                <UnitsField value={user.units} onChange={units => dispatch(changeProfile({ units }))} />
                <FieldFrame label="Theme">
                    <SegmentedControl
                        options={THEME_OPTIONS}
                        value={themeName}
                        onChange={value => dispatch(setDeviceValue('themeName', value))}
                    />
                </FieldFrame>
                {user.role === 'client' && (
                    <DateTimeField
                        label="Preferred workout time"
                        mode="time"
                        hint="Planned workouts move to this time."
                        value={user.preferredWorkoutTime}
                        onChange={preferredWorkoutTime => dispatch(changeProfile({ preferredWorkoutTime }))}
                    />
                )}
            </Card>
        </>
    );
};

export default PreferencesSection;
