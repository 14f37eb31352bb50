import { useState } from 'react';
import IconButton from './IconButton';
import TextField from './TextField';

const MaskedTextField = ({ label = 'Password', isNew, ...fieldProps }) => {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <TextField
            label={label}
            icon="lock-closed-outline"
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            enterKeyHint={fieldProps.nextRef ? 'next' : 'go'}
            trailing={
                <IconButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={isVisible ? 'Hide characters' : 'Show characters'}
                    color="onSurfaceMuted"
                    iconSize={22}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...fieldProps}
        />
    );
};

export default MaskedTextField;
