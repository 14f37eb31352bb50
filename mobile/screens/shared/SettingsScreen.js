import { useDispatch, useSelector } from 'react-redux';
import UnitsField from '../../components/auth/UnitsField';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useSignOut from '../../src/hooks/useSignOut';
import { changeProfile } from '../../src/store/account/actions';
import { selectUnits } from '../../src/store/account/selectors';

const SettingsScreen = () => {
    const dispatch = useDispatch();
    const confirmSignOut = useSignOut();
    return (
        <Screen>
            <StackHeader title="Settings" />
            <ScreenScrollView>
                <UnitsField
                    value={useSelector(selectUnits)}
                    onChange={units => dispatch(changeProfile({ units }))}
                />
                <Button label="Sign out" variant="neutral" onPress={confirmSignOut} />
            </ScreenScrollView>
        </Screen>
    );
};

export default SettingsScreen;
