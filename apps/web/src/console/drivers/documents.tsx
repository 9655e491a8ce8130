import type { DriverDocument, SupportDriverDetail } from '@homebell/domain';
import { Anchor, Group, Paper, Title } from '@mantine/core';
import classes from './documents.module.css';

interface DocumentProps {
  title: string;
  file: DriverDocument | null;
}

/** Side by side, so that the face, the name and the plate can be compared. */
export function Documents({ documents }: Pick<SupportDriverDetail, 'documents'>) {
  return (
    <div className={classes.documents}>
      <DocumentCard title="Photo" file={documents.photo} />
      <DocumentCard title="Licence" file={documents.licence} />
      <DocumentCard title="Registration" file={documents.registration} />
    </div>
  );
}

function DocumentCard({ title, file }: DocumentProps) {
  return (
    <Paper p="md">
      <Group justify="space-between" mb="sm" px="xs">
        <Title order={3} c="dimmed">
          {title}
        </Title>
        {file && (
          <Anchor
            href={file.url}
            target="_blank"
            aria-label={`${title}, full size`}
            size="sm"
            fw={700}
          >
            Full size
          </Anchor>
        )}
      </Group>
      <Sheet title={title} file={file} />
    </Paper>
  );
}

function Sheet({ title, file }: DocumentProps) {
  if (!file) return <div className={classes.sheet}>Not on file</div>;
  if (!file.isPdf) return <img src={file.url} alt={title} className={classes.sheet} />;
  return <iframe src={`${file.url}#toolbar=0&view=FitH`} title={title} className={classes.sheet} />;
}
