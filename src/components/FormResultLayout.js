import { useLayout } from '../hooks/useLayout';
import { NotesCard } from './NotesCard';
import { ScrollColumn } from './ScrollColumn';
import { SplitView } from './SplitView';

/**
 * A `form`, its live result in `children`, and `notes` on the method: a split view in a wide
 * window, otherwise one column for a scrollable ScreenLayout.
 */
export const FormResultLayout = ({ form, notesTitle, notes, children }) => {
  const { isWide } = useLayout();
  const notesCard = (
    <NotesCard title={notesTitle} notes={notes} isStretched={isWide} />
  );
  return isWide ? (
    <SplitView
      sidebarWidth={360}
      sidebar={
        <>
          {form}
          {notesCard}
        </>
      }
    >
      <ScrollColumn>{children}</ScrollColumn>
    </SplitView>
  ) : (
    <>
      {form}
      {children}
      {notesCard}
    </>
  );
};
