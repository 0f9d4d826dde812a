import fc from 'fast-check';
import { createSaveContext } from './createSaveContext';
import { listCommands } from './listCommands';
import { postCommands } from './postCommands';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const MAX_STEP_COUNT = 60;
const MAX_CHOICE_INDEX = 5;
/** The mutations of one save are dated a millisecond apart, and the next save must be later. */
const SAVE_INTERVAL_MS = 6;
/** The larger weight keeps the phones offline for longer. */
const SAVE_WEIGHTS = [36, 120];

const COMMANDS = { ...postCommands, ...listCommands };

/** A sequence uses one group, because conflicts need several writes to one row. */
const COMMAND_GROUPS = [
  Object.keys(COMMANDS),
  ['createLog', 'updateLog', 'deleteLog', 'toggleBookmark'],
  ['updateLog', 'toggleOnRepeat'],
  ['createLog', 'updateLog', 'deleteLog', 'toggleOnRepeat'],
  ['updateList', 'addEntry', 'moveEntry'],
  ['addEntry', 'updateNote'],
  ['addEntry', 'updateNote', 'moveEntry', 'removeEntry', 'undoRemoval'],
  ['createConcert', 'updateConcert', 'deleteConcert', 'createList', 'addEntry'],
];

async function runSave(model, step) {
  const { runCommand, selectTargets } = COMMANDS[step.command];
  const context = createSaveContext(model, step);
  const target =
    selectTargets && context.pickRow(context.select(selectTargets));
  if (target || !selectTargets) {
    await runCommand(context, target);
    await new Promise(resolve => setTimeout(resolve, SAVE_INTERVAL_MS));
  }
}

function dropMessage() {
  throw new Error('timeout');
}

/** Each fault replaces one request of a sync attempt. */
const FAULTS = {
  lostRequest: dropMessage,
  lostResponse: ({ forwardRequest }) => forwardRequest().then(dropMessage),
  killedProcess: ({ forwardRequest, phone }) =>
    forwardRequest().then(phone.restartProcess).then(dropMessage),
  revokedToken: ({ forwardRequest, phone }) =>
    phone.revokeToken().then(forwardRequest),
  async concurrentSave({ forwardRequest, model, step }) {
    const response = await forwardRequest();
    await runSave(model, step);
    return response;
  },
};

async function runFaultySync(model, step) {
  const phone = model.phones[step.phoneIndex];
  const handlers = [];
  handlers[step.requestIndex] = async forwardRequest =>
    FAULTS[step.fault]({ forwardRequest, model, phone, step });
  await phone.syncOnce(handlers);
  if (step.fault === 'revokedToken') {
    await phone.signInAgain();
  }
}

export function runStep(model, step) {
  const phone = model.phones[step.phoneIndex];
  const actions = {
    save: () => runSave(model, step),
    sync: () => phone.syncOnce(),
    faultySync: () => runFaultySync(model, step),
    background: phone.flushState,
    restart: phone.restartProcess,
    clockChange: () => phone.setClockSkew(step.clockSkewMs),
  };
  return actions[step.type]();
}

const clockSkewArbitrary = fc.constantFrom(0, MS_PER_DAY, -MS_PER_DAY);

function buildStepArbitrary(type, fields) {
  return fc.record(
    { type: fc.constant(type), phoneIndex: fc.nat(1), ...fields },
    { noNullPrototype: true },
  );
}

function buildSaveFields(commands) {
  return {
    command: fc.constantFrom(...commands),
    rowIndex: fc.nat(MAX_CHOICE_INDEX),
    valueIndex: fc.nat(MAX_CHOICE_INDEX),
  };
}

function buildStepsArbitrary(commands, saveWeight) {
  const saveFields = buildSaveFields(commands);
  const faultFields = {
    fault: fc.constantFrom(...Object.keys(FAULTS)),
    requestIndex: fc.nat(3),
    ...saveFields,
  };
  const clockFields = { clockSkewMs: clockSkewArbitrary };
  const stepArbitrary = fc.oneof(
    { weight: saveWeight, arbitrary: buildStepArbitrary('save', saveFields) },
    { weight: 12, arbitrary: buildStepArbitrary('faultySync', faultFields) },
    { weight: 6, arbitrary: buildStepArbitrary('sync') },
    { weight: 3, arbitrary: buildStepArbitrary('restart') },
    { weight: 2, arbitrary: buildStepArbitrary('background') },
    { weight: 1, arbitrary: buildStepArbitrary('clockChange', clockFields) },
  );
  return fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
}

/** `initialSaves` create the rows that both phones have before `steps`. */
export const sequenceArbitrary = fc.record(
  {
    clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
    initialSaves: fc.tuple(
      ...['createLog', 'createConcert', 'createList'].map(command =>
        buildStepArbitrary('save', buildSaveFields([command])),
      ),
    ),
    steps: fc.oneof(
      ...COMMAND_GROUPS.flatMap(commands =>
        SAVE_WEIGHTS.map(weight => buildStepsArbitrary(commands, weight)),
      ),
    ),
  },
  { noNullPrototype: true },
);
