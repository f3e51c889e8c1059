import { fireEvent, screen } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Modal } from 'react-native';
import { renderWithProviders } from '../../test-utils';
import { finishAnimations } from '../../test-utils/finishAnimations';
import { pressButton } from '../../test-utils/pressButton';
import { waitUntilModalIsGone } from '../../test-utils/waitUntilModalIsGone';
import { ActionMenuSheet, Button, ConfirmSheet, FormSheet } from '..';

describe('FormSheet', () => {
  function FormSheetOpener() {
    const form = useForm();
    const [isMounted, setIsMounted] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsMounted(true)} />
        {isMounted && (
          <FormSheet
            form={form}
            title="Refund"
            submitLabel="Save"
            onSubmit={async () => true}
            onClose={() => setIsMounted(false)}
          />
        )}
      </>
    );
  }

  it('opens again on the first press that reaches the screen', async () => {
    await renderWithProviders(<FormSheetOpener />);
    await pressButton('Open');
    await finishAnimations();
    await pressButton('Close');
    await waitUntilModalIsGone();

    await pressButton('Open');
    await finishAnimations();

    expect(screen.getByText('Refund')).toBeOnTheScreen();
  });
});

describe('ConfirmSheet', () => {
  it('ignores the back button while its action is running', async () => {
    const onClose = jest.fn();
    await renderWithProviders(
      <ConfirmSheet
        isVisible
        isLoading
        title="Refund?"
        confirmLabel="Refund"
        onConfirm={jest.fn()}
        onClose={onClose}
      />,
    );

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('ActionMenuSheet', () => {
  function Menu({ onPress }: { onPress: () => void }) {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionMenuSheet
        title="Photo"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[{ label: 'Take photo', icon: Camera, onPress }]}
      />
    );
  }

  it('runs the action only after iOS has dismissed the sheet', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<Menu onPress={onPress} />);
    await finishAnimations();

    await pressButton('Take photo');
    await waitUntilModalIsGone();
    expect(onPress).not.toHaveBeenCalled();
    await finishAnimations();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
