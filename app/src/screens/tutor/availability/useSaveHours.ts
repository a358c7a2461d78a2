import { counted } from '@chalkhour/contract';
import { showToast } from '@/store/toast';
import { useWrite } from '@/store/useWrite';

/** Saves from a sheet, and points out any lessons left outside the hours, which are listed further up the screen. */
export function useSaveHours(onClose: () => void) {
  return useWrite('saveAvailability', {
    onDone({ lessonsOutside: { length } }) {
      onClose();
      showToast(
        length
          ? `Saved. ${counted(length, 'booked lesson is', 'booked lessons are')} outside your hours: see above.`
          : 'Availability saved',
      );
    },
  });
}
