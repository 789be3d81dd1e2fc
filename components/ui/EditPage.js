// Loads the record that an edit screen works on. The form draws its own header once it has it.
import HeaderBar from './HeaderBar';
import Page from './Page';
import QueryState from './QueryState';

export default function EditPage({ title, query, missing, children }) {
  return (
    <Page>
      {!query.data && <HeaderBar title={title} />}
      <QueryState query={query} missing={missing}>
        {children}
      </QueryState>
    </Page>
  );
}
