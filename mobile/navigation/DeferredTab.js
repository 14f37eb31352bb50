import { memo, useDeferredValue } from 'react';
import Screen from '../components/Screen';
import ScreenScrollView from '../components/ScreenScrollView';
import Skeleton from '../components/Skeleton';
import TopBar from '../components/TopBar';

/** Answers the first tap on a tab with its header. Its screen loads after that, in an interruptible render. */
const DeferredTab = ({ getComponent, ...screenProps }) => {
    const isLoaded = useDeferredValue(true, false);
    if (isLoaded) {
        const TabScreen = getComponent();
        return <TabScreen {...screenProps} />;
    }
    return (
        <Screen>
            <TopBar title={screenProps.route.name} />
            <ScreenScrollView>
                <Skeleton />
            </ScreenScrollView>
        </Screen>
    );
};

export default memo(DeferredTab);
