import { CodeStep, EmailStep, OrganisationStep } from '../../components/SignIn';
import { useSignIn } from '../../hooks/account/useSignIn';

const STEP_COMPONENTS = { email: EmailStep, code: CodeStep, organisation: OrganisationStep };

export function SignIn() {
  const signIn = useSignIn();
  const Step = STEP_COMPONENTS[signIn.flow.step];
  return <Step signIn={signIn} />;
}
