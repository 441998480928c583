import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';
import { ActionSheetIOS } from 'react-native';

import { DependenciesContext } from '@/contexts/DependenciesContext';
import { DeviceComponentsContext } from '@/contexts/DeviceComponentsContext';
import type { PurchaseOrder } from '@/domain/order';

import { buildOrder } from '../builders';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import { fakeDeviceComponents } from '../fakes/fakeDeviceComponents';
import { type Seed, seedDependencies } from '../seedDependencies';

/** Long enough for a chain of queries and for the draft's debounce, and shorter than a toast. */
const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_MS = 50;

const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();

/** Starts the real routes at `initialUrl`, on fakes that hold `seed`. */
export async function startApp(
  initialUrl = '/',
  seed: Seed = {},
  overrides: Partial<FakeDependencies> = {},
): Promise<FakeDependencies> {
  const dependencies = await seedDependencies(seed, overrides);
  await renderApp(dependencies, initialUrl);
  return dependencies;
}

/** Starts on the detail of the order `order-1`, which is added to `seed`. */
export function startOrderDetail(orderFields: Partial<PurchaseOrder> = {}, seed: Seed = {}): Promise<FakeDependencies> {
  const order = buildOrder({ id: 'order-1', ...orderFields });
  return startApp(`/orders/${order.id}`, { ...seed, orders: [...(seed.orders ?? []), order] });
}

export async function startEditor(orderFields?: Partial<PurchaseOrder>, seed?: Seed): Promise<FakeDependencies> {
  const dependencies = await startOrderDetail(orderFields, seed);
  await pressButtons('Edit');
  return dependencies;
}

export async function renderApp(dependencies: FakeDependencies, initialUrl = '/'): Promise<void> {
  function DependenciesProvider({ children }: { children: ReactNode }): ReactElement {
    return (
      <DependenciesContext value={dependencies}>
        <DeviceComponentsContext value={fakeDeviceComponents}>{children}</DeviceComponentsContext>
      </DependenciesContext>
    );
  }

  showActionSheet.mockClear();
  renderRouter('./app', { initialUrl, wrapper: DependenciesProvider });
  await waitUntilIdle();
}

/** Ends the app and starts it again on the same stored data. */
export async function restartApp(dependencies: FakeDependencies): Promise<void> {
  screen.unmount();
  await renderApp(dependencies);
}

/** Runs the pending promises and the fake timers that `renderRouter` installs. */
export async function waitUntilIdle(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

/** A sheet or a dialog renders after the screen beneath it, so this presses the last match. */
export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  controls.slice(-1).forEach((control) => fireEvent.press(control));
  await waitUntilIdle();
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
  await waitUntilIdle();
}

/** Presses the button that opens a date picker, and picks `date`. */
export async function pickDate(buttonName: string | RegExp, date: string): Promise<void> {
  await pressButtons(buttonName);
  await fillFields({ 'Date picker': date });
}

/** Returns the options of the open action sheet. */
export function getMenuOptions(): string[] {
  return showActionSheet.mock.lastCall?.[0].options ?? [];
}

export async function selectMenuOption(label: string): Promise<void> {
  expect(getMenuOptions()).toContain(label);

  act(() => void showActionSheet.mock.lastCall?.[1](getMenuOptions().indexOf(label)));
  await waitUntilIdle();
}
