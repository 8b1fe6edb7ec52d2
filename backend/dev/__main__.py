"""The development entry point: the production app, with stand-ins for what is outside it."""

if __name__ == "__main__":
    # Each worker process also runs this module, and starts faster without the server's imports.
    from dev.command import run_command

    run_command()
