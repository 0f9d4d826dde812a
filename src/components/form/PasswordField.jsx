import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../ui/IconButton';
import { TextField } from './TextField';

export function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          size={19}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
