import type { Platform } from '@rafters/contracts/linking';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { useSearchLeaguesMutation } from '../../store/api/linkingApi';
import type { FoundLeagues } from './LeagueOptions';
import { PlatformForm, type PlatformInput } from './PlatformForm';
import { addOptionalQuery, QUERY_FORMS, SIGN_IN_FORMS } from './platformForms';
import { PlatformPicker } from './PlatformPicker';

interface FindLeagueFormProps {
  question: string;
  onFound(result: FoundLeagues): void;
  /** Shown above the question. */
  children?: ReactNode;
}

export function FindLeagueForm({ question, onFound, children }: FindLeagueFormProps): ReactElement {
  const [platform, setPlatform] = useState<Platform>('sleeper');
  const [formName, setFormName] = useState<string>();
  const [searchLeagues] = useSearchLeaguesMutation();
  const queryForm = QUERY_FORMS[platform];
  const signInForm = SIGN_IN_FORMS[platform];
  const form = signInForm && signInForm.name === formName ? addOptionalQuery(signInForm) : queryForm;

  async function findLeagues({ query, signInId }: PlatformInput): Promise<void> {
    const { items } = await searchLeagues({ platform, query, signInId }).unwrap();
    onFound({ platform, signInId, leagues: items });
  }

  return (
    <PlatformForm platform={platform} form={form} submitLabel="Find my leagues" onSubmit={findLeagues}>
      {children}
      <SectionLabel>{question}</SectionLabel>
      <PlatformPicker value={platform} onChange={setPlatform} />
      {signInForm && (
        <SegmentedControl
          labels={[queryForm.name, signInForm.name]}
          value={form.name}
          onChange={setFormName}
        />
      )}
    </PlatformForm>
  );
}
