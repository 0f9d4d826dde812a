import Phone from 'lucide-react-native/icons/phone';
import { useAccountSetting } from '../../hooks/useAccountSetting';
import { useSheets } from '../../hooks/useSheets';
import { PhoneNumberSheet } from '../../overlays/PhoneNumberSheet';
import { SwitchRow } from '../ui/SwitchRow';

/** The contact-matching opt-in. Turning it on asks for the user's own number. */
export function ContactMatchingRow() {
  const { value, onChange } = useAccountSetting('discoverableByPhone');
  const { openSheet, getSheetProps } = useSheets();
  return (
    <>
      <SwitchRow
        icon={Phone}
        label="Let contacts find me"
        value={value}
        onChange={isOn => (isOn ? openSheet('phoneNumber') : onChange(false))}
      />
      <PhoneNumberSheet {...getSheetProps('phoneNumber')} />
    </>
  );
}
