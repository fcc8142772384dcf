import { act, fireEvent, render } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import { App } from '../../mobile/App';
import type { TestDevice } from './testDevice';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the whole app on `device`. The result has Testing Library's queries; of several apps, only the newest takes input. */
export async function renderApp(device: TestDevice, apiUrl: string) {
  const screen = await render(<App services={device.services} apiUrl={apiUrl} />);

  /** Waits for an enabled control whose accessible name contains `name`, and presses it. An exact match comes first. */
  async function pressControl(name: string | RegExp, role = 'button') {
    const pattern = typeof name === 'string' ? new RegExp(escapeRegExp(name)) : name;
    const [firstMatch] = await screen.findAllByRole(role, { name: pattern, disabled: false });
    await fireEvent.press(screen.queryAllByRole(role, { name, disabled: false })[0] ?? firstMatch);
  }

  return {
    ...screen,
    device,
    pressControl,
    async enterText(label: string | RegExp, text: string) {
      await fireEvent.changeText(await screen.findByLabelText(label), text);
    },
    /** Steps the slider as a screen reader does, until it has `value`. */
    async setSlider(label: string, value: number) {
      const slider = await screen.findByRole('slider', { name: label });
      while (slider.props['aria-valuenow'] !== value) {
        const actionName = slider.props['aria-valuenow'] < value ? 'increment' : 'decrement';
        await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
      }
    },
    /** Goes from My Leagues to a tab of a league. */
    async openLeagueTab(tabName: string, leagueName = 'Sunday Syndicate') {
      await pressControl(leagueName);
      await pressControl(tabName, 'tab');
    },
    setConnected: (isConnected: boolean) => act(() => device.setConnected(isConnected)),
  };
}
