import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, sizes } from '../src/theme';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ placeholder, value, onChange, ...fieldProps }) => (
    <TextField
        aria-label={placeholder}
        placeholder={placeholder}
        icon="search-outline"
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        boxStyle={styles.box}
        trailing={
            value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    color="onSurfaceMuted"
                    iconSize={20}
                    onPress={() => onChange('')}
                />
            )
        }
        {...fieldProps}
    />
);

const styles = StyleSheet.create({
    box: { minHeight: sizes.touchTarget },
});

export default memo(SearchField);
