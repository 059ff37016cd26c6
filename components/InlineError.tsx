import Typography from './Typography';

interface Props {
  message: string | undefined;
}

export default function InlineError({ message }: Props) {
  return message ? (
    <Typography role="alert" aria-live="polite" variant="detail" color="danger">
      {message}
    </Typography>
  ) : null;
}
