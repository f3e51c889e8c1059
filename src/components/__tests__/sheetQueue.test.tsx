import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderScreen, renderWithProviders } from '../../test-utils';
import { finishAnimations } from '../../test-utils/finishAnimations';
import { pressButton } from '../../test-utils/pressButton';
import { Button, Sheet } from '..';

describe('a sheet inside another', () => {
  function NestedSheets() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet title="Outer" isVisible={isVisible} onClose={jest.fn()}>
        <Sheet title="Inner" isVisible onClose={jest.fn()}>
          <Button label="Close outer" onPress={() => setIsVisible(false)} />
        </Sheet>
      </Sheet>
    );
  }

  async function closeOuterSheet() {
    await renderWithProviders(<NestedSheets />);
    await finishAnimations();
    await pressButton('Close outer');
  }

  it('leaves before the outer sheet', async () => {
    await closeOuterSheet();

    while (screen.queryByText('Inner')) {
      await act(() => jest.advanceTimersByTimeAsync(10));
    }

    expect(screen.getByText('Outer')).toBeOnTheScreen();
  });

  it('does not keep the outer sheet open', async () => {
    await closeOuterSheet();

    await finishAnimations();

    expect(screen.queryByText('Outer')).toBeNull();
  });
});

describe('a sheet of a covered screen', () => {
  function SheetScreen({
    navigation,
    route,
  }: NativeStackScreenProps<ParamListBase>) {
    if (route.params) {
      return <Button label="Return" onPress={navigation.goBack} />;
    }
    return (
      <Sheet isVisible title="Due" onClose={jest.fn()}>
        <Button
          label="Leave"
          onPress={() => navigation.push(route.name, { isCovering: true })}
        />
      </Sheet>
    );
  }

  async function coverScreen() {
    await renderScreen(SheetScreen);
    await pressButton('Leave');
    await finishAnimations();
  }

  it('is not mounted', async () => {
    await coverScreen();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('returns with its screen', async () => {
    await coverScreen();

    await pressButton('Return');
    await finishAnimations();

    expect(screen.getByText('Due')).toBeOnTheScreen();
  });
});

it('calls onHidden for a sheet that closes before its turn', async () => {
  const onHidden = jest.fn();
  function WaitingSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet title="Outer" isVisible onClose={jest.fn()}>
        <Button label="Withdraw" onPress={() => setIsVisible(false)} />
        <Sheet title="First" isVisible onClose={jest.fn()} />
        <Sheet
          title="Second"
          isVisible={isVisible}
          onClose={jest.fn()}
          onHidden={onHidden}
        />
      </Sheet>
    );
  }
  await renderWithProviders(<WaitingSheet />);

  await pressButton('Withdraw');

  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('shows the later of two sheets that open in one render', async () => {
  await renderWithProviders(
    <>
      <Sheet title="First" isVisible onClose={jest.fn()} />
      <Sheet title="Second" isVisible onClose={jest.fn()} />
    </>,
  );

  await finishAnimations();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
