export { AccountPanel } from './AccountPanel';
export { SignInButtons } from './SignInButtons';
export { useAccount } from './useAccount';
