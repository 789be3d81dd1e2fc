// Loads the record that an edit screen works on. The form draws its own header once it has it.
import HeaderBar from './HeaderBar';
import Loaded from './Loaded';
import Page from './Page';

export default function EditPage({ title, query, missing, children }) {
  return (
    <Page>
      {!query.data && <HeaderBar title={title} />}
      <Loaded query={query} missing={missing}>
        {children}
      </Loaded>
    </Page>
  );
}
