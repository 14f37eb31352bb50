import { RefreshControl, ScrollView } from 'react-native';
import useScrollContentProps from '../src/hooks/useScrollContentProps';

/** The scrolling body of a screen, with the gutter and the gap between cards. `refresh` is from useRefresh. */
const ScreenScrollView = ({ refresh, contentStyle, ...scrollProps }) => (
    <ScrollView
        refreshControl={refresh && <RefreshControl {...refresh} />}
        {...useScrollContentProps(contentStyle)}
        {...scrollProps}
    />
);

export default ScreenScrollView;
