import { screen } from '@testing-library/react-native';
import { api, renderSignedInApp, tapTab } from './support/renderApp';
import { buildAccount } from './support/sampleRecords';

describe.each([
  ['More', 'Settings', /Pickup locations|Team|Integrations/, 3],
  ['Wallet', 'Held', /^(Top up|Cash report|Export)$/, 3],
  ['Customers', 'Noura Al-Ali', /^(Add customer|Import)$/, 2],
])('the %s tab', (tab, loadedText, ownerControls, controlCount) => {
  it.each([
    ['owner', controlCount],
    ['staff', 0],
  ])('shows %s %d of the owner’s controls', async (role, expectedCount) => {
    api.account = buildAccount(role);
    await renderSignedInApp();

    await tapTab(tab);

    await screen.findByText(loadedText);
    expect(screen.queryAllByRole('button', { name: ownerControls })).toHaveLength(expectedCount);
  });
});
