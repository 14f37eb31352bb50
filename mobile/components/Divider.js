import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../src/theme';

const Divider = () => <View style={useThemedStyles(createStyles).divider} />;

const createStyles = ({ colors }) =>
    StyleSheet.create({
        divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
    });

export default memo(Divider);
