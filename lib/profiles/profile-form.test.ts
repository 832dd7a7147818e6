import {
  getBirthDateError,
  getInitialValues,
  toProfileFields,
} from "./profile-form";

const TODAY = "2027-05-10";
const MIA = {
  id: "1",
  userId: "2",
  kind: "performer",
  name: "Mia Tane",
  publicName: "Mia T.",
  school: null,
  dateOfBirth: "2015-07-09",
  memberProfileIds: [],
};

test("a new name keeps the birth date, and leaves the public name to the server", () => {
  const values = { ...getInitialValues(MIA), name: " Mia  Rata " };

  expect(toProfileFields(values, TODAY, MIA)).toEqual({
    name: "Mia Rata",
    dateOfBirth: "2015-07-09",
    school: null,
    memberProfileIds: [],
  });
});

test("the default school is not applied to an existing profile", () => {
  expect(getInitialValues(MIA, "Bay Ballet").school).toBe("");
});

test("a cleared public name asks for the default", () => {
  const values = { ...getInitialValues(MIA), publicName: " " };

  expect(toProfileFields(values, TODAY, MIA).publicName).toBeNull();
});

test.each([
  ["", false, null],
  ["", true, "Enter a date of birth."],
  ["11 May 2027", false, "That date is in the future."],
  [
    "31 February 2015",
    false,
    "We can’t read that date. Try it like 9 July 2015.",
  ],
])(
  "birth date %j with isRequired %s has error %j",
  (birthDate, isRequired, expectedError) => {
    expect(
      getBirthDateError(
        { ...getInitialValues(), birthDate },
        TODAY,
        isRequired,
      ),
    ).toBe(expectedError);
  },
);
