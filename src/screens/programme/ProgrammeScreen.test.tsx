/**
 * @jest-environment ./jest/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock} from '../../../jest/apiMock';
import {
  createPlannedSession,
  createProgramme,
} from '../../../jest/programmeFactories';
import {navigateTo, renderApp} from '../../../jest/renderApp';

async function openProgramme(programme) {
  apiMock.onGet('/programme').reply(200, programme);
  await renderApp();
  await navigateTo('Tabs', {screen: 'Programme'});
}

test('shows a week’s dates without shifting them west of UTC', async () => {
  await openProgramme(createProgramme({weekStart: '2027-01-11'}));

  expect(await screen.findByText('11 to 17 January')).toBeVisible();
});

test('gives each session its status in words', async () => {
  const sessions = ['done', 'skipped', 'planned', 'planned'].map(status =>
    createPlannedSession({status}),
  );

  await openProgramme(createProgramme({sessions}));

  const badges = await screen.findAllByText(/^(Done|Skipped|Up next|Planned)$/);
  expect(badges.map(badge => badge.props.children)).toEqual([
    'Done',
    'Skipped',
    'Up next',
    'Planned',
  ]);
});

test('disables both arrows in a member’s first week', async () => {
  await openProgramme(createProgramme());

  expect(
    await screen.findByRole('button', {name: 'Previous week'}),
  ).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Next week'})).toBeDisabled();
});

test('gives a session that was not done last week no status', async () => {
  const sessions = [createPlannedSession({content: {title: 'Calm yoga'}})];
  apiMock
    .onGet('/programme', {params: {weekStart: '2027-01-04'}})
    .reply(200, createProgramme({weekStart: '2027-01-04', sessions}));
  await openProgramme(
    createProgramme({weekStart: '2027-01-11', earliestWeekStart: '2027-01-04'}),
  );

  await pressButton('Previous week');

  expect(await screen.findByText('Calm yoga')).toBeVisible();
  expect(screen.queryByText(/^(Up next|Planned)$/)).toBeNull();
});

test('says that a week is short and offers the coach', async () => {
  await openProgramme(createProgramme({targetCount: 3}));

  expect(await screen.findByText(/We found only one session/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Message my coach'})).toBeVisible();
});

test('loads the week on Retry after a failure', async () => {
  apiMock.onGet('/programme').reply(500);
  await renderApp();
  await navigateTo('Tabs', {screen: 'Programme'});
  await screen.findByText('Open my downloaded tools');
  apiMock.onGet('/programme').reply(200, createProgramme());

  await pressButton('Retry');

  expect(await screen.findByText('0 of 1 done')).toBeVisible();
});
