export async function choosePassword(person, password: string, button: string) {
  await person.type('New password', password);
  await person.type('New password again', password);
  await person.tap(button);
}

export const seesCentre = (person, name: string) =>
  person.control('button', `Switch centre. Now at ${name}`).waitFor();
