import {
  listCollaboratorRenames,
  projectFormSchema,
  type ProjectFormValues,
  toProjectFields,
} from './project-form';

function createValues(names: string[], pendingName = ''): ProjectFormValues {
  const collaborators = names.map((name) => ({ storedName: null, name }));
  return { name: 'The Last Ferry', description: '', collaborators, pendingName };
}

function listErrorPaths(values: ProjectFormValues) {
  return projectFormSchema.safeParse(values).error?.issues.map(({ path }) => path.join('.'));
}

describe('projectFormSchema', () => {
  it.each([
    ['a duplicate that differs in case and spaces', ' mina '],
    ['a blank name', ' '],
    ['a name over 120 characters', 'x'.repeat(121)],
  ])('reports %s on its row', (_, name) => {
    expect(listErrorPaths(createValues(['Mina', name]))).toEqual(['collaborators.1.name']);
  });

  it('reports a duplicate pending name together with an empty project name', () => {
    const values = { ...createValues(['Mina'], 'MINA'), name: '' };

    expect(listErrorPaths(values)).toEqual(['name', 'pendingName']);
  });
});

describe('toProjectFields', () => {
  it.each([
    [' Jon ', ['Mina', 'Jon']],
    ['  ', ['Mina']],
  ])('with the pending name "%s" gives %j', (pendingName, expectedNames) => {
    const output = projectFormSchema.parse(createValues(['Mina '], pendingName));

    expect(toProjectFields(output).collaborators).toEqual(expectedNames);
  });
});

it('maps a renamed collaborator to the new name and a removed one to null', () => {
  const rows = [{ storedName: 'Mina', name: ' Mina Okafor ' }];

  const renames = listCollaboratorRenames(['Mina', 'Jon'], rows);

  expect(Object.fromEntries(renames)).toEqual({ Mina: 'Mina Okafor', Jon: null });
});
