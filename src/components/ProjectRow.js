import { describeProject } from '../domain/labels';
import { ListRow } from './ListRow';

/** A project in a list. Other props go to ListRow. */
export const ProjectRow = ({ project, ...props }) => (
  <ListRow title={project.name} detail={describeProject(project)} {...props} />
);
