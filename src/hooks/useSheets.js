import { useState } from 'react';

/** Tracks which one of a screen's sheets is open. Spread `getSheetProps(name)` on each sheet. */
export function useSheets() {
  const [openSheetName, setOpenSheetName] = useState(null);
  return {
    openSheet: setOpenSheetName,
    getSheetProps: name => ({
      isOpen: name === openSheetName,
      onClose: () => setOpenSheetName(null),
    }),
  };
}
