import { FormProvider, useFormState } from 'react-hook-form';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { ShownErrorsContext, useErrorsInView } from '../../hooks/useErrorsInView';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { themedStyles } from '../../hooks/useTheme';
import { useToastArea } from '../../hooks/useToastFloor';
import Button from '../primitives/Button';
import Column from '../primitives/Column';
import Notice from '../primitives/Notice';
import Row from '../primitives/Row';
import Screen from '../screen/Screen';
import FormError from './FormError';

// An iPhone's number pad has no key that closes it.
const DISMISS_MODE = Platform.OS === 'ios' ? 'interactive' : 'none';

/**
 * A white panel of fields over the gradient, with its buttons pinned above the keyboard.
 * `submit` and `secondary` are Button props; `summary` sits just above them; `disabledReason` disables saving.
 */
const FormScreen = ({
    form,
    submit,
    secondary,
    summary,
    disabledReason,
    asksBeforeLeaving = true,
    children,
    ...screenProps
}) => {
    const styles = useStyles();
    const { errors, isSubmitting } = useFormState({ control: form.control });
    const isCramped = useIsCramped();
    const clearance = useBottomClearance();
    const { shown, scrollProps } = useErrorsInView(form);
    const toastArea = useToastArea();
    useLeaveGuard(form.control, asksBeforeLeaving);
    const disabled = Boolean(disabledReason) || isSubmitting;

    return (
        <FormProvider {...form}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <Screen squareHeader {...screenProps}>
                    <View style={styles.panel}>
                        <View style={styles.fill} {...toastArea}>
                            <ScrollView
                                {...scrollProps}
                                keyboardShouldPersistTaps="handled"
                                keyboardDismissMode={DISMISS_MODE}
                                contentContainerStyle={[
                                    styles.readable,
                                    styles.fields,
                                    isCramped && styles.crampedFields,
                                ]}
                            >
                                <ShownErrorsContext value={shown}>{children}</ShownErrorsContext>
                            </ScrollView>
                        </View>
                        {submit && (
                            <View
                                style={[styles.footer, isCramped ? styles.crampedFooter : { paddingBottom: clearance }]}
                            >
                                <Column gap="sm" style={styles.readable}>
                                    {errors.root ? <FormError error={errors.root} /> : summary}
                                    {disabledReason && <Notice tone="warn" message={disabledReason} />}
                                    <Row wrap>
                                        {secondary && (
                                            <Button
                                                variant="secondary"
                                                small
                                                disabled={disabled}
                                                style={styles.secondary}
                                                {...secondary}
                                            />
                                        )}
                                        <Button
                                            small={isCramped}
                                            busy={isSubmitting}
                                            disabled={disabled}
                                            style={styles.submit}
                                            {...submit}
                                        />
                                    </Row>
                                </Column>
                            </View>
                        )}
                    </View>
                </Screen>
            </KeyboardAvoidingView>
        </FormProvider>
    );
};

const useStyles = themedStyles((colors) => ({
    fill: { flex: 1, backgroundColor: colors.card },
    panel: {
        flex: 1,
        overflow: 'hidden',
        borderTopLeftRadius: RADIUS.panel,
        borderTopRightRadius: RADIUS.panel,
        backgroundColor: colors.card,
    },
    readable: { width: '100%', maxWidth: SIZE.formWidth, alignSelf: 'center', paddingHorizontal: SPACE.lg + 2 },
    fields: { gap: SPACE.lg, paddingVertical: SPACE.xl },
    footer: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
    crampedFields: { gap: SPACE.md, paddingTop: SPACE.md },
    crampedFooter: { paddingTop: SPACE.xs + 2, paddingBottom: SPACE.sm },
    secondary: { flexGrow: 1, alignSelf: 'stretch' },
    submit: { flexGrow: 2 },
}));

export default FormScreen;
