import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildMember,
  buildPayment,
  buildReceipt,
  createFakeApi,
  renderScreen,
} from '../../../test-utils';
import { buildPaymentDetails } from '../../../test-utils/correctionFixtures';
import { ReceiptScreen } from '../ReceiptScreen';

function renderReceipt(receipt = buildReceipt()) {
  return renderScreen(ReceiptScreen, {
    api: createFakeApi({
      getReceipt: receipt,
      getMember: buildMember(),
      getPaymentDetails: buildPaymentDetails({ payment: receipt.payment }),
    }),
    params: { paymentId: receipt.payment.id },
  });
}

it('shares a PDF named after the receipt number', async () => {
  const { services } = await renderReceipt();

  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Receipt-IRON-001044.pdf' }),
    ),
  );
});

it('reports a rendering failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { services } = await renderReceipt();
  jest
    .mocked(services.pdfRenderer.renderPdf)
    .mockRejectedValue(new Error('PDF_WRITE_FAILED'));

  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));

  expect(
    await screen.findByText(/couldn’t share the receipt/),
  ).toBeOnTheScreen();
});

it('shows the refunded amount', async () => {
  await renderReceipt(
    buildReceipt({ payment: buildPayment({ refundedAmount: '15.00' }) }),
  );

  expect(
    await screen.findByText('$15.00 of this payment was refunded'),
  ).toBeOnTheScreen();
});
