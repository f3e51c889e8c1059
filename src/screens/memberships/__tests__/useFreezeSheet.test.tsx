import { act, renderHook } from '@testing-library/react-native';
import { useFreezeSheet } from '../useFreezeSheet';

const FIRST_FREEZE = {
  id: 'first',
  memberId: 'member',
  membershipId: 'membership',
  startDate: '2027-01-10',
  endDate: '2027-01-16',
};
const SECOND_FREEZE = { ...FIRST_FREEZE, id: 'second' };

it('keeps the next sheet when the previous one finishes closing', () => {
  const { result } = renderHook(useFreezeSheet);
  act(() => result.current.openSheet(FIRST_FREEZE));
  const { onClose } = result.current.sheet!.props as { onClose: () => void };

  act(() => {
    result.current.openSheet(SECOND_FREEZE);
    onClose();
  });

  expect(result.current.sheet?.props).toMatchObject({ freeze: SECOND_FREEZE });
});
