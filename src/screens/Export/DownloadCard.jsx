import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCreateExportLinksMutation } from '../../api/exports';
import { ErrorText } from '../../components/form/ErrorText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { MediaRow } from '../../components/ui/MediaRow';
import { Text } from '../../components/ui/Text';
import { getFileErrorMessage } from '../../lib/importMessages';
import { useServices } from '../../services/ServicesContext';

/** `urlField` is a field of ExportLinks. The links expire, so each press requests new ones. */
export function DownloadCard({
  icon,
  title,
  fileType,
  description,
  buttonLabel,
  urlField,
}) {
  const { system } = useServices();
  const [createExportLinks, { isLoading }] = useCreateExportLinksMutation();
  const [errorMessage, setErrorMessage] = useState(null);

  async function startDownload() {
    setErrorMessage(null);
    try {
      const links = await createExportLinks().unwrap();
      await system.openUrl(links[urlField]);
    } catch (error) {
      setErrorMessage(getFileErrorMessage(error));
    }
  }

  return (
    <Card style={styles.card}>
      <MediaRow
        leading={<IconBadge icon={icon} />}
        title={title}
        titleVariant="cardTitle"
        subtitle={fileType}
      />
      <Text color="textSecondary">{description}</Text>
      <ErrorText message={errorMessage} />
      <Button
        icon={Download}
        label={buttonLabel}
        isLoading={isLoading}
        onPress={startDownload}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 7 },
  button: { marginTop: 8 },
});
