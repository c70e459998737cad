import { createContext, type PropsWithChildren } from 'react';
import { Button, type ButtonProps } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  hint?: string;
  action?: ButtonProps;
}>;

/** True where showing nothing would leave a heading bare. */
export const UnderHeading = createContext(false);

export function Section({ title, hint, action, children }: Props) {
  return (
    <Stack>
      <Stack gap="xxs">
        <Row wrap justify="space-between">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {action && <Button variant="quiet" compact flush {...action} />}
        </Row>
        {hint ? (
          <Text variant="small" muted>
            {hint}
          </Text>
        ) : null}
      </Stack>
      <UnderHeading value>{children}</UnderHeading>
    </Stack>
  );
}
