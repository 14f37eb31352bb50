import { FlatList } from 'react-native';
import useScrollContentProps from '../src/hooks/useScrollContentProps';

/** A virtualized screen body, spaced like ScreenScrollView. `refresh` is from useRefresh. */
const ScreenList = ({ refresh, contentStyle, ...listProps }) => (
    <FlatList {...useScrollContentProps(contentStyle, refresh)} {...listProps} />
);

export default ScreenList;
