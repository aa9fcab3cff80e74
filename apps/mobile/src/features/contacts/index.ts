export { ContactIdentityRow } from './ContactIdentityRow';
export { ContactPicker } from './ContactPicker';
export { ContactStep } from './ContactStep';
export { describeIdentity, type Identity } from './describeContact';
export { useCreateContact, useHandleOwner } from './queries';
